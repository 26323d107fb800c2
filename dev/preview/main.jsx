import './styles.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { applyLanguage } from '../../src/locales';
import { navigationRef } from '../../src/utils/navigation';
import { browserAdapters } from './adapters';
import { getComponentProp, listComponentNames } from './componentTree';
import { setFontScale } from './fontScale';

// Lets the screenshot scripts open a screen by its route name, change its language and font scale, and inspect it.
Object.assign(window, {
  navigationRef,
  applyLanguage,
  setFontScale,
  getComponentProp,
  listComponentNames,
});

createRoot(document.getElementById('root')).render(
  <App deviceAdapters={browserAdapters} apiUrl={window.location.origin} />,
);
