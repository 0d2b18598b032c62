export { peopleFeature } from './people.feature';
export {
  CustomerField,
  EmployeeField,
  EmployeeFilter,
  employeeSource,
} from './components/PeoplePickers';
export { useCustomers, usePeople, usePerson } from './hooks/usePeople';
export { WithCustomer } from './components/WithCustomer';
export { dial } from './contact-links';
export { phoneText } from './phone-text';
