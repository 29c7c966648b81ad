import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { useAccount } from '@/hooks/useAccount';

export function AvatarButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const user = useAccount()?.user;
  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress()} className="active:opacity-70">
      <Avatar name={user?.displayName ?? user?.email ?? ''} />
    </Pressable>
  );
}
