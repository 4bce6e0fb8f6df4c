import { ApiProvider } from '@reduxjs/toolkit/query/react';
import { createRoot } from 'react-dom/client';
import { devServerApi } from './devServerApi';
import PreviewPage from './PreviewPage';
import './panel.css';

const container = document.getElementById('preview');
if (container === null) {
  throw new Error('index.html has no element with id "preview"');
}

createRoot(container).render(
  <ApiProvider api={devServerApi}>
    <PreviewPage />
  </ApiProvider>,
);
