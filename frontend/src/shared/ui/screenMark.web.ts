import './screenMark.css';

/** Lets the style sheet find screens. */
export const screenMark = { dataSet: { screen: '' } };
