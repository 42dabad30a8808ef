import { useSchool } from '../../navigation/SchoolContext.js';
import { Button } from '../common/Button.js';
import { StateCard } from '../common/StateCard.js';

function chooseText(school, summary) {
  if (!school.hasProfessorData) {
    return {
      title: 'Professors are not reported by this school',
      message: `The records of ${school.shortName} do not name instructors.`,
    };
  }
  if (summary.gradedCount === 0) {
    return {
      title: 'No professors to compare',
      message: 'Professors are compared by letter grades, and there are none to show.',
    };
  }
  return {
    title: 'Too few students per professor',
    message: 'These sections are too small to show on their own, so they count only in the total.',
  };
}

export function NoProfessorsCard({ summary, onShowTerms }) {
  return (
    <StateCard {...chooseText(useSchool(), summary)}>
      <Button label="See grades by term" onPress={onShowTerms} isCompact />
    </StateCard>
  );
}
