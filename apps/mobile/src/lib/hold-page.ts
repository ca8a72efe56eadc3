/** On a phone every way back passes through the navigator, and an app has no say in being closed. */
export const holdPage: (onBack: () => void) => () => void = () => () => {};
