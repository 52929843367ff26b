import { use } from 'react';
import { DependenciesContext, type AppDependencies } from '@/dependencies';

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called below the component returned by createApp');
  return dependencies;
}
