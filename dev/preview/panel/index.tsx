import { createRoot } from 'react-dom/client';

import { Preview } from './Preview';

createRoot(document.querySelector('#root') as HTMLElement).render(<Preview />);
