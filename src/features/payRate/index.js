export { PayRatesSection } from './components/PayRatesSection';
