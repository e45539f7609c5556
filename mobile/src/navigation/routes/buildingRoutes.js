import { isManager } from '@fanlight/contracts/roles';
import { BuildingSettingsScreen } from '../../screens/building/BuildingSettingsScreen';
import { GenerateUnitsScreen } from '../../screens/units/GenerateUnitsScreen';
import { ImportUnitsScreen } from '../../screens/units/ImportUnitsScreen';
import { UnitFormScreen } from '../../screens/units/UnitFormScreen';
import { UnitsScreen } from '../../screens/units/UnitsScreen';

export const BUILDING_ROUTES = [
  { name: 'BuildingSettings', component: BuildingSettingsScreen, isAllowed: isManager },
  { name: 'Units', component: UnitsScreen, isAllowed: isManager },
  { name: 'UnitForm', component: UnitFormScreen, isAllowed: isManager },
  { name: 'GenerateUnits', component: GenerateUnitsScreen, isAllowed: isManager },
  { name: 'ImportUnits', component: ImportUnitsScreen, isAllowed: isManager },
];
