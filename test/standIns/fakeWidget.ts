import type { WidgetEntry } from '@/domain/sharing/widgetPlan';
import type { HomeWidget } from '@/services/widget/homeWidget';

interface FakeWidget extends HomeWidget {
  plan: readonly WidgetEntry[];
}

export function createFakeWidget(): FakeWidget {
  const fake: FakeWidget = {
    plan: [],
    async showPlan(plan) {
      fake.plan = plan;
    },
    async clearPlan() {
      fake.plan = [];
    },
  };
  return fake;
}
