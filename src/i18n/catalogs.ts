import core from './locales/en/core.json';
import clients from './locales/en/clients.json';
import clientCsv from './locales/en/clientCsv.json';
import jobs from './locales/en/jobs.json';
import jobList from './locales/en/jobList.json';
import payments from './locales/en/payments.json';
import photos from './locales/en/photos.json';
import inventory from './locales/en/inventory.json';
import usages from './locales/en/usages.json';
import reports from './locales/en/reports.json';
import expenses from './locales/en/expenses.json';
import csvExports from './locales/en/exports.json';
import settings from './locales/en/settings.json';
import sample from './locales/en/sample.json';
import backup from './locales/en/backup.json';
import records from './locales/en/records.json';
import serviceReport from './locales/en/serviceReport.json';

const en = {
  ...core,
  clients,
  clientCsv,
  jobs,
  jobList,
  payments,
  photos,
  inventory,
  usages,
  reports,
  expenses,
  exports: csvExports,
  settings,
  sample,
  backup,
  records,
  serviceReport,
};

export type Catalog = typeof en;

export const CATALOGS = { en };
