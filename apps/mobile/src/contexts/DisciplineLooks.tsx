import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { colors } from '@constants/theme';
import { useDisciplines } from '@hooks/useDisciplines';
import { shadesOf, type Shades } from '@utils/shades';

import { useWording } from './Wording';

export interface DisciplineLook extends Shades {
  name: string;
}

type LookOf = (disciplineId: string) => DisciplineLook;

const UNKNOWN = { name: '', ...shadesOf(colors.neutral) };

const LooksContext = createContext<LookOf>(() => UNKNOWN);

/** Watches the disciplines once for all the cards that name one. */
export function DisciplineLooksProvider({ children }: PropsWithChildren): ReactElement {
  const { t, format } = useWording();
  const { data } = useDisciplines();

  const lookOf = useMemo<LookOf>(() => {
    const looks = new Map(
      data?.map((one) => [one.id, { name: format.name(one), ...shadesOf(one.color) }]),
    );
    return (id) => looks.get(id) ?? { ...UNKNOWN, name: t('schedule.class') };
  }, [data, format, t]);

  return <LooksContext value={lookOf}>{children}</LooksContext>;
}

/** Finds a discipline's name in the reader's language, and its colours, by id. */
export function useDisciplineLook(): LookOf {
  return use(LooksContext);
}
