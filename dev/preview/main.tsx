import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserDevices } from './standIns';

createRoot(document.querySelector('#app')!).render(<App devices={browserDevices()} />);
