import ListGroup from '../cards/ListGroup';
import ListRow from '../cards/ListRow';
import OptionRow from '../cards/OptionRow';
import Sheet from './Sheet';

export default function MenuPopup({title, items, onClose}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(({onPress, ...rowProps}, index) => {
          function selectItem() {
            onClose();
            onPress();
          }
          return 'isSelected' in rowProps ? (
            <OptionRow key={index} onPress={selectItem} {...rowProps} />
          ) : (
            <ListRow
              key={index}
              trailing={null}
              onPress={selectItem}
              {...rowProps}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
