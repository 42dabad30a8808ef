import { useQuotaSummary } from '../../hooks/useQuotaSummary.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { useIsPro } from '../../stores/accountStore.js';
import { Button } from '../common/Button.js';
import { StateCard } from '../common/StateCard.js';

function getNoMatchAdvice(school, suggestions) {
  const codeAdvice =
    !school.hasTitles && "This school's records have no titles, so search by course code.";
  if (suggestions.length > 0) return [codeAdvice, 'Did\u00a0you\u00a0mean:'];
  return [codeAdvice || 'Try a course code, a subject or fewer words.'];
}

function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

function NoMatchCard({ suggestions, onSubmit, onBrowseSubjects }) {
  const school = useSchool();
  const isPro = useIsPro();
  return (
    <StateCard
      title="No courses match at this school"
      message={joinSentences([
        !isPro && 'This did not use a free search.',
        ...getNoMatchAdvice(school, suggestions),
      ])}
    >
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion}
          label={suggestion}
          onPress={() => onSubmit(suggestion)}
          isCompact
        />
      ))}
      {suggestions.length === 0 && (
        <Button label="Browse subjects" onPress={onBrowseSubjects} isCompact />
      )}
    </StateCard>
  );
}

function BlockedCard({ onUpgrade }) {
  const { resetDateText } = useQuotaSummary();
  return (
    <StateCard
      drawing="locked"
      title="No free searches left"
      message={joinSentences([
        resetDateText && `Your next one is back on ${resetDateText}.`,
        'Your courses still open for free.',
      ])}
    >
      <Button label="See Pro plans" onPress={onUpgrade} isCompact />
    </StateCard>
  );
}

const RETRYABLE_STATES = {
  offline: {
    drawing: 'offline',
    title: "You're offline",
    message: 'Connect to search. Courses you have opened still work.',
  },
  failed: {
    drawing: 'error',
    title: 'Search unavailable, try again',
    message: 'Trying again never costs an extra search.',
  },
  evicted: {
    title: 'These results are no longer on your phone',
    message: 'Getting them back counts as a new search.',
  },
};

/** The state of a finished search that has no results to list. `search` is from useCourseSearch. */
export function SearchStateCard({
  search: { query, outcome, openUpgrade },
  onSubmit,
  onBrowseSubjects,
}) {
  if (outcome.status === 'empty')
    return (
      <NoMatchCard
        suggestions={outcome.suggestions}
        onSubmit={onSubmit}
        onBrowseSubjects={onBrowseSubjects}
      />
    );
  if (outcome.status === 'blocked') return <BlockedCard onUpgrade={() => openUpgrade(query)} />;
  return (
    <StateCard {...RETRYABLE_STATES[outcome.status]}>
      <Button
        label={outcome.status === 'evicted' ? 'Search again' : 'Try again'}
        onPress={() => onSubmit(query)}
        isCompact
      />
    </StateCard>
  );
}
