import CheckCircle from '../inputs/CheckCircle';
import ListRow from './ListRow';

export default function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      canStack={false}
      trailing={<CheckCircle isChecked={isSelected} />}
      {...rowProps}
    />
  );
}
