import Button from '../../components/buttons/Button';
import GroupHeading from '../../components/layout/GroupHeading';
import PageList from '../../components/layout/PageList';
import {useAnswers} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import AnsweredCard from './AnsweredCard';
import ListPlaceholder from './ListPlaceholder';

const getAnswerKey = answer => answer.id;

function renderAnswer({item: answer}) {
  return <AnsweredCard requestId={answer.id} />;
}

export default function AnsweredList({header, onShowPeople}) {
  const answers = useAnswers();

  if (!answers?.length) {
    return (
      <ListPlaceholder header={header} isLoading={!answers} segment="answered">
        <Button
          label={translate('prayerPage.showPeople')}
          onPress={onShowPeople}
        />
      </ListPlaceholder>
    );
  }
  return (
    <PageList
      data={answers}
      keyExtractor={getAnswerKey}
      renderItem={renderAnswer}
      ListHeaderComponent={
        <>
          {header}
          <GroupHeading
            title={translate('prayer.answeredCount', {count: answers.length})}
          />
        </>
      }
    />
  );
}
