import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import type { User } from '@/contract/api.gen';
import { formatOwnerName } from '@/i18n/descriptions';

import { DisplayNameSheet } from './DisplayNameSheet';

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const name = formatOwnerName(user);
  return (
    <Card>
      <Row>
        <Avatar name={name} size={52} />
        <Column gap="none" fills>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption">{user.email}</AppText>
        </Column>
        <IconButton
          icon="pencil"
          variant="text"
          label={t('settings.editName')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <DisplayNameSheet user={user} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
