import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../../src/components/Feedback/ErrorBoundary';
import QueryView from '../../../src/components/Feedback/QueryView';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { NO_RESPONSE_ERROR } from '../../../src/store/api/apiError';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';

describe('QueryView', () => {
  function renderFailedQuery(data?: string) {
    const query = {
      data,
      error: NO_RESPONSE_ERROR,
      isFetching: false,
      refetch: jest.fn(),
    };
    render(
      <QueryView query={query} errorTitle="Couldn’t load">
        {text => <Text>{text}</Text>}
      </QueryView>,
    );
    return query;
  }

  it('prefers cached data to an error', () => {
    renderFailedQuery('Thursday Game');

    expect(screen.getByText('Thursday Game')).toBeOnTheScreen();
  });

  it('refetches on Retry', () => {
    const { refetch } = renderFailedQuery();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');

  function renderFailingChild() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createFakeServices(new FakeServer());
    const Child = jest.fn().mockImplementation(() => {
      throw renderError;
    });
    render(
      <ServicesContext value={services}>
        <ErrorBoundary>
          <Child />
        </ErrorBoundary>
      </ServicesContext>,
    );
    return { services, Child };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('sends a render error to the crash reporter', () => {
    const { services } = renderFailingChild();

    expect(services.crashReporter.recordError).toHaveBeenCalledWith(
      renderError,
    );
  });

  it('renders its children again on Retry', () => {
    const { Child } = renderFailingChild();
    Child.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
