/** Phones have no page title. */
export const usePageTitle: (title: string) => void = () => undefined;
