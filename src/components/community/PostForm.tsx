import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { PhotoSourceSheet } from '@/components/gallery/PhotoSourceSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { User } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { RADII, SPACING } from '@/design/tokens';
import type { PickedFile } from '@/domain/files';
import { countCodePoints } from '@/domain/text';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { formatOwnerName } from '@/i18n/descriptions';
import { formatNumber } from '@/i18n/format';
import { buildPostCreation } from '@/services/posts';
import { postFormSchema } from '@/validation/communityForms';

interface PostFormProps {
  author: User;
}

export function PostForm({ author }: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const picking = usePhotoPicker(setPhoto);
  const form = useAppForm({
    schema: postFormSchema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await outbox.enqueueMutation(
        buildPostCreation(author, text, { hasPhoto: photo !== null }),
        photo,
      );
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty || photo !== null);
  const { control } = form.methods;
  const length = countCodePoints(useWatch({ control, name: 'text' }).trim());
  const maxLength = MAX_LENGTHS.PostCreate.text;
  const counter = (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'textSecondary'}
    >{`${formatNumber(length)} / ${formatNumber(maxLength)}`}</AppText>
  );

  return (
    <ScrollContent footer={<SubmitButton form={form} label={t('community.publish')} />}>
      <TextField
        control={control}
        name="text"
        label={t('community.yourPost')}
        placeholder={t('community.emptyText')}
        hint={t('community.audience', { name: formatOwnerName(author) })}
        accessory={counter}
        multiline
        autoFocus
        style={styles.input}
      />
      {photo ? (
        <View>
          <Image
            source={photo.uri}
            accessibilityLabel={t('community.yourPhoto')}
            style={styles.photo}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              variant="secondary"
              label={t('community.removePhoto')}
              onPress={() => setPhoto(null)}
            />
          </View>
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('gallery.addPhoto')}
          isLoading={picking.isRunning}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      {isChoosingSource && (
        <PhotoSourceSheet onChoose={picking.run} onClose={() => setIsChoosingSource(false)} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160, maxHeight: 260 },
  photo: { aspectRatio: 4 / 3, borderRadius: RADII.input },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
