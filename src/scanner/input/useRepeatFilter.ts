import { useEffect, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import { createRepeatFilter, type RepeatFilter } from './repeatFilter';

export function useRepeatFilter(isActive: boolean): RepeatFilter {
  const services = useServices();
  const [filter] = useState(() => createRepeatFilter(() => services.getTimeMs()));

  useEffect(() => {
    if (!isActive) return undefined;
    filter.resume();
    return () => filter.pause();
  }, [filter, isActive]);

  return filter;
}
