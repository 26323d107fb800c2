import { buildLinkUrl } from '@dandali/common/links.js';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/context';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { Button } from './Button';
import { IconButton } from './IconButton';

/**
 * Shares `message` and the URL of the public page of `link` (`{ type, id }`).
 * It is an IconButton, or a Button if `variant` is given. Other props go to that control.
 */
export function ShareButton({ link, message, ...props }) {
  const { t } = useTranslation();
  const { apiUrl } = useApi();
  const { sharing } = useDeviceAdapters();
  const Control = props.variant ? Button : IconButton;
  return (
    <Control
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() =>
        sharing.shareText(`${message}\n${buildLinkUrl(apiUrl, link)}`)
      }
      {...props}
    />
  );
}
