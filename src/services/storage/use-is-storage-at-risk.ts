import { useEffect, useState } from 'react';
import { askForDurableStorage } from './durability';

/**
 * Asks the browser to keep the app's data, and says whether it refused.
 * Firefox puts the question to the person, so mount this only while something waits.
 */
export function useIsStorageAtRisk(): boolean {
  const [isAtRisk, setIsAtRisk] = useState(false);
  useEffect(() => {
    askForDurableStorage().then(
      isDurable => setIsAtRisk(!isDurable),
      () => setIsAtRisk(true),
    );
  }, []);
  return isAtRisk;
}
