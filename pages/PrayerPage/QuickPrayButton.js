import Button from '../../components/buttons/Button';
import {translate} from '../../logic/localization/translate';
import {usePrayCheckbox} from './usePrayCheckbox';

export default function QuickPrayButton({request, isCompact}) {
  const {isPrayed, checkboxProps} = usePrayCheckbox(request);
  return (
    <Button
      isCompact={isCompact}
      variant={isPrayed ? 'filled' : 'soft'}
      icon={isPrayed ? 'check' : undefined}
      label={translate(isPrayed ? 'prayer.prayed' : 'prayer.pray')}
      {...checkboxProps}
    />
  );
}
