export * from '../../dev/seed/records';
