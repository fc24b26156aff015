import './screenMark.css';

/** Lets the style sheet find screens, and a screen reader jump to the one in view. */
export const screenMark = { dataSet: { screen: '' }, role: 'main' } as const;
