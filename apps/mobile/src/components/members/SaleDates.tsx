import { localDate, type LocalDate } from '@center/core';
import type { ReactElement } from 'react';

import { PlanDates } from '@components/shop/PlanDates';
import { WallClockInput } from '@components/staff/WallClockInput';
import { Card } from '@components/ui/Card';
import { ErrorLine } from '@components/ui/ErrorLine';
import { SwitchRow } from '@components/ui/SwitchRow';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import type { SaleTerms } from '@utils/saleTerms';

interface Props {
  terms: SaleTerms;
  /** Without one, the plan starts as soon as it can. */
  startsOn: LocalDate | undefined;
  onChange: (startsOn: LocalDate | undefined) => void;
}

export function SaleDates({
  terms: { period, obstacle },
  startsOn,
  onChange,
}: Props): ReactElement {
  const { t } = useWording();
  const zone = useCenter().time_zone;
  const isChosen = startsOn !== undefined;

  return (
    <Card>
      <SwitchRow
        label={t('desk.sale.chooseStart')}
        value={isChosen}
        onValueChange={(isOn) => onChange(isOn ? localDate(period.valid_from, zone) : undefined)}
      />
      {isChosen && (
        <WallClockInput
          mode="date"
          label={t('desk.sale.firstDay')}
          value={startsOn}
          onChange={onChange}
          invalid={Boolean(obstacle)}
        />
      )}
      {startsOn === '' ? (
        <Text variant="small">{t('staff.editor.dateError')}</Text>
      ) : (
        <PlanDates period={period} />
      )}
      {obstacle && startsOn !== '' && <ErrorLine message={t(`desk.sale.obstacle.${obstacle}`)} />}
    </Card>
  );
}
