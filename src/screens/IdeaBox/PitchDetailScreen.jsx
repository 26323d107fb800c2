import { isPitchOpen } from '@dandali/common/pitches.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { usePitch } from '../../api/pitches';
import { ActionBar, DetailScreen, Header } from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { hasContent } from '../../components/states/QueryFallback';
import { BackPitchButton } from './BackPitchButton';
import { FounderButtons } from './FounderButtons';
import { PitchDetails } from './PitchDetails';
import { formatShareMessage } from './pitchLabels';
import { PitchDetailSkeleton } from './PitchSkeletons';
import { useFounderActions } from './useFounderActions';

function PitchHeaderActions({ pitch, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const founderActions = useFounderActions(pitch);
  return (
    <>
      {pitch.status === 'draft' ? null : (
        <ShareButton
          link={{ type: 'pitch', id: pitch.id }}
          message={formatShareMessage(t, pitch)}
        />
      )}
      <ContentMenu
        targetType="pitch"
        targetId={pitch.id}
        author={pitch.founder}
        title={pitch.title}
        actions={isOwn ? founderActions : []}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}

function renderFooter(pitch, isOwn) {
  if (isOwn) {
    return (
      <ActionBar>
        <FounderButtons pitch={pitch} />
      </ActionBar>
    );
  }
  return isPitchOpen(pitch, new Date()) ? (
    <ActionBar>
      <BackPitchButton key={pitch.id} pitch={pitch} />
    </ActionBar>
  ) : null;
}

export function PitchDetailScreen({ route }) {
  const query = usePitch(route.params.pitchId);
  const isOwn = useUserId() === query.data?.founder.id;
  const actions = hasContent(query) ? (
    <PitchHeaderActions pitch={query.data} isOwn={isOwn} />
  ) : null;
  return (
    <DetailScreen
      query={query}
      header={<Header actions={actions} />}
      skeleton={<PitchDetailSkeleton />}
      renderContent={pitch => <PitchDetails pitch={pitch} />}
      renderFooter={pitch => renderFooter(pitch, isOwn)}
    />
  );
}
