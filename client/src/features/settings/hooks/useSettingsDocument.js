import { useAccount } from '../../../hooks/useAccount';
import { useLiveDocument } from '../../../hooks/useLiveDocument';

export function useSettingsDocument() {
  const path = `users/${useAccount().userId}/private/settings`;
  return { ...useLiveDocument(path), path };
}
