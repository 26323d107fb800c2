import {
  DELETION_EFFECTS,
  ERASURE_DEADLINE_DAYS,
} from '@dandali/common/privacy.js';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section } from '../../components';
import { ExplanationRow } from './ExplanationRow';

const EFFECT_ICONS = {
  orders: 'package-variant-closed',
  bookings: 'calendar-remove-outline',
  lateBookings: 'clock-alert-outline',
  pitches: 'lightbulb-outline',
  events: 'calendar-star',
  listings: 'storefront-outline',
  postings: 'briefcase-outline',
  applications: 'clipboard-check-outline',
};

const RETENTION_ICONS = {
  now: 'account-off-outline',
  deadline: 'eraser',
  kept: 'receipt-text-outline',
};

export function DeletionConsequences({ effectCounts }) {
  const { t } = useTranslation();
  const effects = DELETION_EFFECTS.filter(effect => effectCounts[effect] > 0);
  return (
    <>
      {effects.length > 0 ? (
        <Section title={t('deletion.effects.title')}>
          <ListGroup>
            {effects.map(effect => (
              <ExplanationRow
                key={effect}
                icon={EFFECT_ICONS[effect]}
                tone="warning"
                title={t(`deletion.effects.${effect}.title`, {
                  count: effectCounts[effect],
                })}
                message={t(`deletion.effects.${effect}.message`)}
              />
            ))}
          </ListGroup>
        </Section>
      ) : null}
      <Section title={t('deletion.retention.title')}>
        <ListGroup>
          {Object.entries(RETENTION_ICONS).map(([phase, icon]) => (
            <ExplanationRow
              key={phase}
              icon={icon}
              tone="neutral"
              title={t(`deletion.retention.${phase}.title`, {
                days: ERASURE_DEADLINE_DAYS,
              })}
              message={t(`deletion.retention.${phase}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
