import './styles.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { applyLanguage } from '../../src/locales';
import { navigationRef } from '../../src/utils/navigation';
import { browserAdapters } from './adapters';

// Lets the screenshot scripts open a screen by its route name, and capture it in another language.
window.navigationRef = navigationRef;
window.applyLanguage = applyLanguage;

createRoot(document.getElementById('root')).render(
  <App deviceAdapters={browserAdapters} apiUrl={window.location.origin} />,
);
