import { collapseWhitespace, isSendableQuery } from '@gradeline/domain/searchQuery';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Screen, ScreenScrollView } from '../components/common/Screen.js';
import { SearchField } from '../components/common/SearchField.js';
import { SkeletonList } from '../components/common/Skeleton.js';
import { TopBar } from '../components/common/TopBar.js';
import { SearchResults } from '../components/search/SearchResults.js';
import { SearchStateCard } from '../components/search/SearchStateCard.js';
import { SearchSuggestions } from '../components/search/SearchSuggestions.js';
import { getSearchPlaceholder } from '../components/search/getSearchPlaceholder.js';
import { useCourseSearch } from '../hooks/useCourseSearch.js';
import { useSchool } from '../navigation/SchoolContext.js';
import { createStylesHook } from '../theme/useTheme.js';

/** Params: `initialText` prefills the field; `storedQuery` reopens a recent search. */
export function SearchScreen({
  navigation,
  route: { params: { initialText = '', storedQuery } = {} },
}) {
  const styles = useStyles();
  const school = useSchool();
  const search = useCourseSearch(storedQuery);
  const fieldRef = useRef(null);
  const [text, setText] = useState(storedQuery ?? initialText);
  const typedQuery = collapseWhitespace(text);

  function editText(newText) {
    setText(newText);
    fieldRef.current.focus();
  }

  function showQuery(query, loadQuery) {
    setText(query);
    fieldRef.current.blur();
    loadQuery(query);
  }

  function submitQuery(query) {
    if (isSendableQuery(query)) showQuery(query, search.submitQuery);
  }

  function renderContent() {
    if (typedQuery !== (search.query ?? storedQuery)) {
      return (
        <SearchSuggestions
          query={typedQuery}
          onSubmit={() => submitQuery(typedQuery)}
          onSelectDepartment={(dept) => editText(`${dept} `)}
          onSelectRecentSearch={(query) => showQuery(query, search.reopenQuery)}
        />
      );
    }
    const { status, resultSet } = search.outcome;
    if (status === 'found')
      return <SearchResults key={search.query} query={search.query} resultSet={resultSet} />;
    return (
      <ScreenScrollView>
        <View style={styles.state}>
          {status === 'idle' || status === 'pending' ? (
            <SkeletonList label="Searching" hasBars />
          ) : (
            <SearchStateCard
              search={search}
              onSubmit={submitQuery}
              onBrowseSubjects={() => navigation.navigate('Subjects')}
            />
          )}
        </View>
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <TopBar>
        <SearchField
          ref={fieldRef}
          label="Course search"
          placeholder={getSearchPlaceholder(school)}
          value={text}
          autoFocus={!storedQuery}
          submitBehavior="submit"
          onChangeText={setText}
          onClear={() => editText('')}
          onSubmitEditing={() => submitQuery(typedQuery)}
          style={styles.field}
        />
      </TopBar>
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  field: { flex: 1 },
  state: { paddingTop: spacing.xl },
}));
