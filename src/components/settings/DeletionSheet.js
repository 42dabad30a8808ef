import { useServices } from '../../services/ServicesContext.js';
import { eraseLocalHistory } from '../../services/localHistory.js';
import { Sheet } from '../common/Sheet.js';

import { ErasureActions } from './ErasureActions.js';
import { TextSections } from './TextSections.js';

const CONSEQUENCES = [
  {
    title: 'Erased for good',
    text: 'The text of your searches on our server, and your searches and saved courses on this phone.',
  },
  {
    title: 'Not changed',
    text: "Your free searches don't reset, and a subscription doesn't end.",
  },
];

/** Erases the local history only after the server has recorded the request. */
async function deleteData(services) {
  try {
    await services.backend.requestDeletion();
  } catch (error) {
    return error.isOffline
      ? "You're offline. Connect and try again."
      : "Couldn't send your request. Try again.";
  }
  return (await eraseLocalHistory(services))
    ? null
    : 'Erased from our server, but not yet from this phone. Try again.';
}

export function DeletionSheet({ isVisible, onClose }) {
  const services = useServices();
  return (
    <Sheet isVisible={isVisible} title="Delete your data?" onClose={onClose}>
      <TextSections sections={CONSEQUENCES} />
      <ErasureActions
        confirmLabel="Delete my data"
        successMessage="Your searches and history were deleted"
        eraseData={() => deleteData(services)}
        onClose={onClose}
      />
    </Sheet>
  );
}
