import { FREE_SEARCH_LIMIT, QUOTA_WINDOW_DAYS } from '@gradeline/domain/quota';

// The privacy text describes the searchUsage, installs, entitlements and deletionRequests
// collections. A change to what the functions store needs a change here.
const PRIVACY = {
  title: 'Privacy',
  summary:
    'Gradeline has no accounts, ads or tracking. We never ask for your name, your email or your own grades.',
  sections: [
    {
      title: 'A random ID',
      text: 'The app makes a random ID when you install it. Our server uses it to count free searches and to recognize your subscription. We keep it with the times of your first and latest counted search.',
    },
    {
      title: 'Your searches',
      text: `When a free search finds courses, we store its text, the school, the number of results and the time. That record expires after ${QUOTA_WINDOW_DAYS} days and is then deleted automatically. Searches with no match and searches on Pro are not stored.`,
    },
    {
      title: 'Your subscription',
      text: "Apple or Google takes the payment, and we never see your card. We keep the store's receipt, your plan, its status and end date, and an anonymous purchase ID that links your devices. We send the receipt back to the store to check it.",
    },
    {
      title: 'On your phone',
      text: 'Your recent searches and your lists of saved and opened courses are kept only on your phone, along with copies of results for offline use.',
    },
    {
      title: 'Who handles it',
      text: "Our server runs on Google's Firebase, whose request logs can include your IP address. We don't sell your data or share it with universities.",
    },
    {
      title: 'Deleting your data',
      text: 'Request data deletion, in Settings, erases the text of your searches from our server and your history from this phone. We keep your random ID, your subscription, the time of the request and, until they expire, the rest of your search records.',
    },
  ],
};

const TERMS = {
  title: 'Terms',
  summary: 'By using Gradeline you agree to these terms.',
  sections: [
    {
      title: 'What the figures mean',
      text: 'Gradeline summarizes public university records, which can be incomplete or contain mistakes. Past distributions do not predict future results or measure how well anyone teaches. The app is provided as is and has no link to any university.',
    },
    {
      title: 'Free searches',
      text: `You get ${FREE_SEARCH_LIMIT} searches in any ${QUOTA_WINDOW_DAYS} days. A search counts only when it finds a course, and it comes back ${QUOTA_WINDOW_DAYS} days later. Opening a course never counts.`,
    },
    {
      title: 'Gradeline Pro',
      text: 'Pro gives you unlimited searches for a month or a year, at the price shown before you buy. The store charges your Apple or Google account when you confirm, and again at each renewal.',
    },
    {
      title: 'Cancelling and refunds',
      text: 'Pro renews automatically unless you cancel in the store at least 24 hours before the period ends. You keep Pro until then. Deleting the app or your data does not cancel it. The store handles refunds, and a refund ends Pro.',
    },
    {
      title: 'Fair use',
      text: "Gradeline is for your own course planning. Don't use it to identify a student, harass an instructor or copy the data in bulk.",
    },
  ],
};

export const LEGAL_DOCUMENTS = { privacy: PRIVACY, terms: TERMS };
