import { mockRoute } from '../support/mock-api';

export function mockDashboard(overrides = {}) {
  mockRoute('GET /me/dashboard', {
    studentCount: 0,
    averagePercentage: null,
    courses: [],
    ...overrides,
  });
}
