import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IDENTIFIER_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/navigation/Screen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const word = t('deletion.word');
  const instruction = t('deletion.instruction', { word });
  const form = useAppForm({
    schema: z.object({
      confirmation: z.string().trim().toUpperCase().pipe(z.literal(word, instruction)),
    }),
    defaultValues: { confirmation: '' },
    async onSubmit() {
      await account.api.callOperation('delete', '/me');
      await account.eraseLocalData();
      showToast(t('deletion.done'));
    },
  });

  return (
    <Screen title={t('deletion.title')}>
      <ScrollContent
        footer={
          <SubmitButton
            form={form}
            variant="danger"
            label={t('deletion.submit')}
            offlineText={t('deletion.offline')}
          />
        }
      >
        <Notice
          icon="warning-outline"
          tone="danger"
          title={t('common.cannotUndo')}
          text={t('deletion.exportFirst')}
        />
        <ListGroup>
          <ListRow
            icon="paw-outline"
            title={t('deletion.records')}
            subtitle={t('deletion.recordsDetail')}
          />
          <ListRow
            icon="qr-code-outline"
            title={t('deletion.tags')}
            subtitle={t('deletion.tagsDetail')}
          />
        </ListGroup>
        <TextField
          control={form.methods.control}
          name="confirmation"
          label={instruction}
          {...IDENTIFIER_INPUT}
        />
      </ScrollContent>
    </Screen>
  );
}
