import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { showToast } from '../../stores/toastStore.js';
import { Button } from '../common/Button.js';
import { ErrorNotice } from '../common/ErrorNotice.js';

/**
 * The buttons of a sheet that confirms an erasure. `eraseData()` resolves to null on success, which
 * closes the sheet and shows `successMessage`, or to the error message for the user.
 */
export function ErasureActions({ confirmLabel, successMessage, eraseData, onClose }) {
  const { runAction, runningName, result: errorMessage } = useExclusiveAction('erasure');

  async function confirmErasure() {
    const failureMessage = await eraseData();
    if (failureMessage === null) {
      onClose();
      showToast(successMessage);
    }
    return failureMessage;
  }

  return (
    <>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={runningName !== null}
        onPress={() => runAction(confirmLabel, confirmErasure)}
      />
      <Button
        label="Cancel"
        variant="secondary"
        onPress={onClose}
        isDisabled={runningName !== null}
      />
    </>
  );
}
