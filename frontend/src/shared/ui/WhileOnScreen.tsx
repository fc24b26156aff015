export { Fragment as WhileOnScreen } from 'react';
