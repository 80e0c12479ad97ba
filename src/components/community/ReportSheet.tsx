import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { type ReportCreate, reportReasonValues } from '@/contract/api.gen';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import { buildReport } from '@/services/owners';
import { reportFormSchema } from '@/validation/communityForms';

export type ReportTarget = Pick<ReportCreate, 'targetType' | 'targetId'>;

interface ReportSheetProps {
  target: ReportTarget;
  ownerName: string;
  onClose: () => void;
}

export function ReportSheet({ target, ownerName, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useAppForm({
    schema: reportFormSchema,
    defaultValues: { details: '' },
    async onSubmit(fields) {
      await outbox.submitMutation(buildReport({ ...target, ...fields }, ownerName));
      showToast(t('report.thanks'));
      onClose();
    },
  });
  const { control } = form.methods;

  return (
    <Sheet title={t(`report.titles.${target.targetType}`)} isDirty={form.isDirty} onClose={onClose}>
      <ChoiceField
        control={control}
        name="reason"
        label={t('report.reason')}
        options={reportReasonValues}
        getLabel={(reason) => t(`report.reasons.${reason}`)}
      />
      <TextField
        control={control}
        name="details"
        label={t('report.details')}
        hint={t('report.anonymous')}
        multiline
      />
      <SubmitButton form={form} label={t('report.send')} />
    </Sheet>
  );
}
