import { formatQuantity } from '@gradeline/domain/formatting';
import { View } from 'react-native';

import { openLink } from '../../services/openLink.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';

function describeCoverage({ firstTerm, latestTerm, courseCount }) {
  const termRange = firstTerm === latestTerm ? latestTerm : `${firstTerm} to ${latestTerm}`;
  return `${termRange} · ${formatQuantity(courseCount, 'course')}`;
}

function listMissingFields({ hasGpa, hasProfessorData, hasTitles }) {
  const fields = [
    !hasGpa && 'GPA',
    !hasProfessorData && 'professors',
    !hasTitles && 'course titles',
  ];
  return fields.filter(Boolean);
}

/** A card row with one school's source, credit and coverage. */
export function SchoolSource({ school }) {
  const styles = useStyles();
  const { name, source } = school;
  const missingFields = listMissingFields(school);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption">{source?.name ?? "The school's public grade records"}</AppText>
        <Caption>{describeCoverage(school)}</Caption>
        {missingFields.length > 0 && <Caption>Not reported: {missingFields.join(', ')}</Caption>}
        {source?.credit ? <Caption>{source.credit}</Caption> : null}
      </View>
      {source?.url ? (
        <View style={styles.link}>
          <IconButton
            icon="external"
            label={`Open the source for ${name}`}
            onPress={() => openLink(source.url)}
            isPlain
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xs / 2 },
  // The touch target extends into the row's padding, so that the icon aligns with the name.
  link: { marginTop: -spacing.md, marginRight: -spacing.md },
}));
