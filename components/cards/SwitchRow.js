import SwitchIndicator from '../inputs/SwitchIndicator';
import ListRow from './ListRow';

export default function SwitchRow({isOn, onChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}
