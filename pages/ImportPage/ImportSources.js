import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import {translate} from '../../logic/localization/translate';
import ImportHeading from './ImportHeading';

const ICONS_BY_FORMAT = {
  backup: 'settings-backup-restore',
  verses: 'menu-book',
  dayOne: 'edit-note',
  prayerMate: 'volunteer-activism',
};
const ICONS_BY_LIST_KIND = {verses: 'content-paste', names: 'group-add'};

export default function ImportSources({onChooseFile, onPasteList}) {
  return (
    <>
      <PageScrollView>
        <ImportHeading
          title={translate('importPage.heading')}
          message={translate('importPage.introduction')}
        />
        <ListGroup title={translate('importPage.fileHeading')}>
          {Object.entries(ICONS_BY_FORMAT).map(([format, icon]) => (
            <ListRow
              key={format}
              icon={icon}
              label={translate(`importPage.formats.${format}.label`)}
              description={translate(
                `importPage.formats.${format}.description`,
              )}
              onPress={onChooseFile}
            />
          ))}
        </ListGroup>
        <ListGroup title={translate('importPage.pasteHeading')}>
          {Object.entries(ICONS_BY_LIST_KIND).map(([kind, icon]) => (
            <ListRow
              key={kind}
              icon={icon}
              label={translate(`pasteListPage.${kind}.title`)}
              onPress={() => onPasteList(kind)}
            />
          ))}
        </ListGroup>
      </PageScrollView>
      <PageFooter>
        <Button
          label={translate('importPage.chooseFile')}
          onPress={onChooseFile}
        />
      </PageFooter>
    </>
  );
}
