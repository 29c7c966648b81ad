import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { TeamMember } from '@/types/api';

const STATUS_TONES = { active: 'success', invited: 'primary', revoked: 'neutral' } as const;

export function MemberSummary({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, status } = member;
  return (
    <Card className="flex-row items-center gap-3.5 p-4">
      <Avatar name={displayName ?? email} size={56} />
      <View className="flex-1 items-start gap-1.5">
        <View className="max-w-full">
          <AppText weight="semibold">{displayName ?? email}</AppText>
          {displayName !== null && (
            <AppText size="xs" color="textMuted">
              {email}
            </AppText>
          )}
        </View>
        <Badge label={t(`members.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </Card>
  );
}
