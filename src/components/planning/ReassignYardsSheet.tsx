import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { FormError } from '@components/feedback/FormError';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useActiveMembers } from '@hooks/useActiveMembers';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import { useYards } from '@hooks/useYards';
import type { TeamMember } from '@typings/api';
import { getFirstName } from '@utils/format';
import { listRegularYards, reassignSchedules } from '@utils/regularYards';

type ReassignYardsSheetProps = { member: TeamMember; onClose: () => void };

/** Gives every schedule of `member` to another mower. Open while mounted. */
export function ReassignYardsSheet({ member, onClose }: ReassignYardsSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { data: yards = [] } = useYards();
  const { data: members = [] } = useActiveMembers();
  const { saveYards } = useWrites();
  const showSnackbar = useSnackbar();
  const [mowerId, setMowerId] = useState<string | null>(null);
  const yardCount = listRegularYards(yards, member.id).length;
  const newMower = members.find(({ id }) => id === mowerId);

  const submit = useAsyncAction(
    async ({ id, displayName }: TeamMember) => {
      await saveYards(reassignSchedules(yards, { fromMowerId: member.id, toMowerId: id }));
      showSnackbar({
        text: t('plan.reassign.saved', { count: yardCount, name: getFirstName(displayName) }),
      });
      onClose();
    },
    { isErrorInline: true },
  );

  return (
    <ModalSheet
      title={t('plan.reassign.title')}
      subtitle={t('plan.reassign.subtitle', {
        count: yardCount,
        name: getFirstName(member.displayName),
      })}
      onClose={onClose}
      footer={
        <Button
          icon={Repeat}
          label={t('plan.reassign.confirm', { count: yardCount })}
          isDisabled={!newMower}
          isBusy={submit.isRunning}
          onPress={() => newMower && submit.run(newMower)}
        />
      }
    >
      <ChoiceField
        label={t('plan.reassign.mower')}
        hint={t('plan.reassign.hint')}
        options={members
          .filter(({ id }) => id !== member.id)
          .map(({ id, displayName }) => ({ value: id, label: displayName }))}
        value={mowerId}
        onChange={setMowerId}
      />
      <FormError message={submit.errorMessage} />
    </ModalSheet>
  );
}
