export { CodeScanner } from './components/CodeScanner';
