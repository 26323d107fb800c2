import './styles.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { navigationRef } from '../../src/utils/navigation';
import { browserAdapters } from './adapters';

// Lets the screenshot scripts open a screen by its route name.
window.navigationRef = navigationRef;

createRoot(document.getElementById('root')).render(
  <App deviceAdapters={browserAdapters} apiUrl={window.location.origin} />,
);
