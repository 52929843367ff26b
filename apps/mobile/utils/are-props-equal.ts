import { replaceEqualDeep } from '@tanstack/react-query';

/** Makes `memo` compare plain data by value, for a row whose props are rebuilt whenever its list is. */
export function arePropsEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
