import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePublishPitch } from '../../api/pitches';
import {
  Button,
  Row,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import { formatClosingTime } from '../../utils/deadlines';
import { formatMoney } from '../../utils/money';
import { PITCH_ROUTES } from '../../utils/routes/pitches';

function PublishButton({ pitch, ...props }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const publishPitch = usePublishPitch(pitch.id);

  async function handlePublish() {
    const isConfirmed = await requestConfirmation({
      title: t('pitches.publish.title'),
      message: t('pitches.publish.message', {
        goal: formatMoney(pitch.goalMinor, pitch.currency),
        closingTime: formatClosingTime(pitch.deadline),
      }),
      confirmLabel: t('pitches.publish.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      publishPitch.mutate(undefined, {
        onSuccess: () => showToast(t('pitches.publish.done')),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Button
      label={t('pitches.publish.action')}
      requiresNetwork
      isLoading={publishPitch.isPending}
      onPress={handlePublish}
      {...props}
    />
  );
}

/** The founder's two next steps: Edit and Publish for a draft, and afterwards the backers and a new update. */
export function FounderButtons({ pitch, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstButtonProps = {
    flex: 1,
    isCompact,
    variant: isCompact ? 'text' : 'tonal',
  };
  const secondButtonProps = {
    flex: 1,
    isCompact,
    variant: isCompact ? 'text' : 'primary',
  };

  function openRoute(routeName) {
    navigation.navigate(routeName, { pitchId: pitch.id });
  }

  if (pitch.status === 'draft') {
    return (
      <Row>
        <Button
          label={t('common.edit')}
          requiresNetwork
          onPress={() => openRoute(PITCH_ROUTES.editor)}
          {...firstButtonProps}
        />
        <PublishButton pitch={pitch} {...secondButtonProps} />
      </Row>
    );
  }
  return (
    <Row>
      <Button
        label={t('pitches.backers.title')}
        onPress={() => openRoute(PITCH_ROUTES.backers)}
        {...firstButtonProps}
      />
      <Button
        label={t('pitches.updates.post')}
        requiresNetwork
        onPress={() => openRoute(PITCH_ROUTES.updateEditor)}
        {...secondButtonProps}
      />
    </Row>
  );
}
