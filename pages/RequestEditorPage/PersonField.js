import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import TextField from '../../components/inputs/TextField';
import {translate} from '../../logic/localization/translate';
import {findPersonByName, searchPeople} from '../../logic/prayer/personSearch';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import {SPACING} from '../../styles/spacing';

const MAX_SUGGESTION_COUNT = 6;

/** Picks one of `people`, or names a new person while `personId` is null. */
export default function PersonField({
  people,
  personId,
  value: personName,
  onChange,
  onSubmit,
  ...fieldProps
}) {
  const suggestedPeople = useMemo(
    () =>
      searchPeople(people, personName)
        .filter(person => person.id !== personId)
        .slice(0, MAX_SUGGESTION_COUNT),
    [people, personId, personName],
  );
  const isNewPerson = personId === null && personName.trim() !== '';

  function handleChangeText(text) {
    onChange({
      personId: findPersonByName(people, text)?.id ?? null,
      personName: text,
    });
  }

  function selectPerson({id, name}) {
    onChange({personId: id, personName: name});
    onSubmit();
  }

  return (
    <View>
      <TextField
        {...fieldProps}
        label={translate('requestEditorPage.person')}
        placeholder={translate('requestEditorPage.personPlaceholder')}
        hint={isNewPerson && translate('requestEditorPage.newPersonHint')}
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={TEXT_LIMITS.personName}
        value={personName}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
      />
      {suggestedPeople.length > 0 && (
        <View style={styles.suggestions}>
          {suggestedPeople.map(person => (
            <Chip
              key={person.id}
              label={person.name}
              onPress={() => selectPerson(person)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: SPACING.xs,
  },
});
