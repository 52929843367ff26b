import { useDependencies } from '@/hooks/useDependencies';
import { useStaticQuery } from '@/hooks/useStaticData';

/** Downloads what offline planning needs as soon as the app opens, before a screen asks for it. */
export function StaticDataPrefetcher(): null {
  const { queries } = useDependencies();
  useStaticQuery(queries.network);
  useStaticQuery(queries.schedule);
  return null;
}
