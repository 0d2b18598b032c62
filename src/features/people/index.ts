export { peopleFeature } from './people.feature';
export {
  CustomerField,
  EmployeeField,
  EmployeeFilter,
} from './components/PeoplePickers';
export { useCustomers, usePerson } from './hooks/usePeople';
export { WithCustomer } from './components/WithCustomer';
export { dial } from './contact-links';
export { phoneText } from './phone-text';
