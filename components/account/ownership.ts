import type { Account, OwnershipOptions } from '@/types/api';

export interface OwnershipResult {
  account: Account;
  title: string;
  message: string;
}

export interface OwnershipSectionProps {
  options: OwnershipOptions;
  onFinish(result: OwnershipResult): void;
}
