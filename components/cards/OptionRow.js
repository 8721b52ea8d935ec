import CheckCircle from '../inputs/CheckCircle';
import ListRow from './ListRow';

export default function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckCircle isChecked={isSelected} />}
      {...rowProps}
    />
  );
}
