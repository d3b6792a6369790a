import { useAuth } from '../../context/AuthContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { EXPORT_FORMATS } from '../settings/useDataExport.js';

/** Returns a function that deletes the account, given the body from `Reauthentication`. */
export function useAccountDeletion() {
  const { deleteAccount } = useAuth();
  const { files } = usePlatform();

  return async (reauthentication) => {
    // Earlier exports are temporary files, outside the directory that the session deletes. Full
    // storage must not prevent the deletion.
    await Promise.allSettled(
      Object.values(EXPORT_FORMATS).map(({ fileName }) => files.writeTemporaryFile(fileName, '')),
    );
    await deleteAccount(reauthentication);
  };
}
