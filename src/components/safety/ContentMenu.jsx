import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useBlockMember } from '../../api/safety';
import { IconButton } from '../controls/IconButton';
import { ActionSheet } from '../overlays/ActionSheet';
import { useConfirm } from '../overlays/OverlayHost';
import { useSheet } from '../overlays/Sheet';
import { showErrorToast, showToast } from '../overlays/toast';
import { ReportSheet } from './ReportSheet';
import { useStaffMenuActions } from './useStaffMenuActions';

/**
 * Returns the controller of a ContentMenuSheet. `open({ targetType, targetId, author, title?, actions?, onBlocked? })`
 * is stable and captures its argument, so the menu stays on its item when a list recycles the row.
 */
export function useContentMenu() {
  const sheet = useSheet();
  const [target, setTarget] = useState(null);
  const openSheet = sheet.open;
  const open = useCallback(
    nextTarget => {
      setTarget(nextTarget);
      openSheet();
    },
    [openSheet],
  );
  return { sheet, target, open };
}

function TargetSheets({ sheet, target }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const requestConfirmation = useConfirm();
  const reportSheet = useSheet();
  const blockMember = useBlockMember();
  const staffActions = useStaffMenuActions(target);
  const { targetType, targetId, author, title, onBlocked } = target;
  const { name } = author;

  function handleBlocked() {
    showToast(t('safety.block.done', { name }));
    onBlocked?.();
  }

  async function handleBlock() {
    const isConfirmed = await requestConfirmation({
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMember.mutateAsync(author.id).then(handleBlocked, showErrorToast);
    }
  }

  const actions = [...(target.actions ?? []), ...staffActions];
  if (author.id !== userId) {
    actions.push({
      icon: 'flag-outline',
      tone: 'warning',
      title: t('safety.report.action'),
      requiresNetwork: true,
      onPress: reportSheet.open,
    });
  }
  if (author.id !== userId && !author.isDeleted) {
    actions.push({
      icon: 'account-cancel-outline',
      tone: 'error',
      title: t('safety.block.action', { name }),
      requiresNetwork: true,
      onPress: handleBlock,
    });
  }
  return (
    <>
      <ActionSheet sheet={sheet} title={title ?? name} actions={actions} />
      <ReportSheet
        key={targetId}
        sheet={reportSheet}
        targetType={targetType}
        targetId={targetId}
      />
    </>
  );
}

/** The sheets of `menu`, the result of `useContentMenu`. One instance serves a whole list or a long press. */
export function ContentMenuSheet({ menu }) {
  return menu.target ? (
    <TargetSheets sheet={menu.sheet} target={menu.target} />
  ) : null;
}

/** The three-dot button of an item: its own `actions` (see ActionSheet), plus Report and Block for non-authors. */
export function ContentMenu({
  icon = 'dots-vertical',
  color,
  style,
  ...target
}) {
  const { t } = useTranslation();
  const menu = useContentMenu();
  const isOwn = useUserId() === target.author.id;
  if (isOwn && !target.actions?.length) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={icon}
        color={color}
        label={t('common.optionsFor', {
          name: target.title ?? target.author.name,
        })}
        onPress={() => menu.open(target)}
        style={style}
      />
      <ContentMenuSheet menu={menu} />
    </>
  );
}
