import { formatPhoneNumber } from '@dandali/common/phone.js';
import { Card, Column, IconCircle, Row, Text } from '../../components';
import { formatLocation } from '../Shop/listingLabels';

/** Returns the lines of `address` below the recipient's name. */
export function formatAddress(address) {
  return [
    address.directions,
    formatLocation(address),
    address.postcode,
    formatPhoneNumber(address.phone),
  ]
    .filter(Boolean)
    .join('\n');
}

/** `action` is an optional trailing control. */
export function AddressCard({ address, action }) {
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconCircle name="map-marker-outline" />
        <Column flex={1} gap={2}>
          <Text variant="label">{address.name}</Text>
          <Text color="textSecondary" selectable>
            {formatAddress(address)}
          </Text>
        </Column>
        {action}
      </Row>
    </Card>
  );
}
